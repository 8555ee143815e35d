"""Finds catalogue works by text, ISBN, series, author and genre."""
