import argon2

from nextbay import passwords


def minimize_hashing_cost(monkeypatch):
    """Use the cheapest Argon2 parameters, for a test that hashes hundreds of passwords."""
    hasher = argon2.PasswordHasher.from_parameters(argon2.profiles.CHEAPEST)
    monkeypatch.setattr(passwords, "HASHER", hasher)
    monkeypatch.setattr(passwords, "UNMATCHABLE_HASH", hasher.hash("unmatchable"))
