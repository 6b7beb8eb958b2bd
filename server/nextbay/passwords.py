"""Argon2id password hashing, off the event loop and with bounded concurrency."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

import argon2

# OWASP's minimum for Argon2id: 19 MiB of memory, 2 iterations, 1 lane.
HASHER = argon2.PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")
UNMATCHABLE_HASH = HASHER.hash(secrets.token_hex())


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, HASHER.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, return False after as much work as a wrong password takes."""
    try:
        return await asyncio.get_running_loop().run_in_executor(
            EXECUTOR, HASHER.verify, password_hash or UNMATCHABLE_HASH, password
        )
    except argon2.exceptions.VerifyMismatchError:
        return False
