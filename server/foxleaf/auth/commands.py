"""The `flask auth` commands."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from foxleaf.auth.account_deletion import delete_account_data
from foxleaf.auth.models import Account
from foxleaf.extensions import db


@click.command("delete-account")
@click.argument("email")
@click.confirmation_option(prompt="Delete the account with its shares and images?")
@with_appcontext
def delete_account_by_email(email: str) -> None:
    """Delete the account of EMAIL with its tokens, shares and images."""
    account_id = db.session.scalar(select(Account.id).where(Account.email == email.lower()))
    if account_id is None:
        raise click.ClickException(f"No account has the email {email!r}.")
    delete_account_data(account_id)
    click.echo(f"Deleted the account of {email}.")
