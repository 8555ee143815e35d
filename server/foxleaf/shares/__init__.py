"""Shared shelves: the owner's routes, the public snapshot, its web page and live events."""
