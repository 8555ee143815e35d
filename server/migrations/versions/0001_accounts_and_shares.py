"""Create the account, sign-in code, session, share and upload tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001_accounts_and_shares"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def build_account_id_column() -> sa.Column:
    foreign_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    return sa.Column("account_id", sa.Uuid, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("request_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("requested_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("code_hash", sa.LargeBinary),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_account_id_column(),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "shares",
        sa.Column("code", sa.Text, primary_key=True),
        build_account_id_column(),
        sa.Column("shelf_ids", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("book_count", sa.Integer, nullable=False),
        sa.Column("snapshot_gzip", sa.LargeBinary, nullable=False),
        sa.Column("etag", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_account_id_column(),
        sa.Column("file_name", sa.Text, nullable=False, unique=True),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("uploads", "shares", "auth_sessions", "sign_in_codes", "accounts"):
        op.drop_table(table_name)
