def get_error(response):
    """Return the HTTP status and the error code of a refused request."""
    return response.status_code, response.json().get("code")


async def list_notifications(user, kind):
    notifications = await user.fetch_json("GET", "/notifications")
    return [notification for notification in notifications if notification["kind"] == kind]
