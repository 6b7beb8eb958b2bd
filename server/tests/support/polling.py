import asyncio
import inspect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_value):
    """Call `get_value`, which can be asynchronous, until it returns a truthy value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
