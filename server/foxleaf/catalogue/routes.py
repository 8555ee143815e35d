"""Catalogue routes."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("catalogue", __name__, cli_group="catalogue")
