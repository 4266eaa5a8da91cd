"""The `flask operators` commands."""

import click
from flask.cli import AppGroup

from outrider.auth.schemas import normalize_email
from outrider.console import operators

operators_group = AppGroup("operators", help="Manage the response desk's operators.")


@operators_group.command("add")
@click.argument("email", type=normalize_email)
@click.option("--name", help="The name that other operators see. Default: EMAIL's local part.")
def add_operator(email: str, name: str | None) -> None:
    """Allow EMAIL to sign in to the console."""
    operator = operators.add_operator(email, name)
    click.echo(f"{operator.name} <{operator.email}> can sign in to the console.")


@operators_group.command("list")
def list_operators() -> None:
    """Print each operator's email and name."""
    for operator in operators.list_operators():
        click.echo(f"{operator.email}\t{operator.name}")


@operators_group.command("remove")
@click.argument("email", type=normalize_email)
def remove_operator(email: str) -> None:
    """Remove EMAIL and end its sessions."""
    operator = operators.find_operator(email)
    if operator is None:
        raise click.BadParameter(f"no operator has the email {email!r}", param_hint="EMAIL")
    operators.remove_operator(operator)
    click.echo(f"Removed {operator.email}.")
