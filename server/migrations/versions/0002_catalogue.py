"""Create the catalogue's work, edition and word tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0002_catalogue"
down_revision = "0001_accounts_and_shares"

TIER_COUNT = 4


def upgrade() -> None:
    op.create_table(
        "catalogue_works",
        sa.Column("popularity_rank", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("popularity_tier", sa.SmallInteger, nullable=False),
        sa.Column("popularity", sa.Integer, nullable=False),
        sa.Column("external_id", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("authors", ARRAY(sa.Text), nullable=False),
        sa.Column("isbn13", sa.Text),
        sa.Column("page_count", sa.Integer),
        sa.Column("genre", sa.Text),
        sa.Column("series_name", sa.Text),
        sa.Column("series_number", sa.Double),
        sa.Column("cover_url", sa.Text),
        sa.Column("cover_id", sa.Integer),
        sa.Column("title_key", sa.Text, nullable=False),
        sa.Column("search_terms", TSVECTOR, nullable=False),
    )
    op.create_index(
        "ix_catalogue_works_title_key", "catalogue_works", ["title_key", "popularity_rank"]
    )
    for tier in range(TIER_COUNT):
        op.create_index(
            f"ix_catalogue_works_search_terms_{tier}",
            "catalogue_works",
            ["search_terms"],
            postgresql_using="gin",
            postgresql_where=sa.column("popularity_tier") == tier,
        )
    op.create_table(
        "catalogue_editions",
        sa.Column("isbn13", sa.Text, primary_key=True),
        sa.Column("work_rank", sa.Integer, nullable=False),
        sa.Column("page_count", sa.Integer),
    )
    op.create_table(
        "catalogue_words",
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("best_rank", sa.Integer, nullable=False),
        sa.Column("deletions", ARRAY(sa.Text), nullable=False),
    )
    op.create_index(
        "ix_catalogue_words_deletions", "catalogue_words", ["deletions"], postgresql_using="gin"
    )


def downgrade() -> None:
    op.drop_table("catalogue_words")
    op.drop_table("catalogue_editions")
    op.drop_table("catalogue_works")
