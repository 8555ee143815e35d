"""Accounts, sign-in codes and session tokens."""
