"""Book search and ISBN look-up."""
