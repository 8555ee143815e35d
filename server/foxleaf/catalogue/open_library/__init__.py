"""Converts Open Library dump files to catalogue records."""
