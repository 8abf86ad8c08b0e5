def format_dollars(cents: int) -> str:
    """Return `$24,500`, with cents only when the amount has them: `$719.97`."""
    dollars, remainder = divmod(cents, 100)
    return f"${dollars:,}.{remainder:02}" if remainder else f"${dollars:,}"
