from collections.abc import Sequence


def merge_watchlists(*, base: Sequence[str], local: Sequence[str], stored: Sequence[str]) -> list[str]:
    """Merge a device's list (`local`) with the server's (`stored`). Both descend from `base`.

    Additions and removals of both sides apply. The server's order wins unless the device reordered its list.
    """
    removed = (set(base) - set(local)) | (set(base) - set(stored))
    first, second = (local, stored) if _is_reordered(local, base) else (stored, local)
    return [address for address in dict.fromkeys([*first, *second]) if address not in removed]


def _is_reordered(addresses: Sequence[str], base: Sequence[str]) -> bool:
    """Whether `addresses` differs from `base` by more than removals and additions at the end."""
    retained = [address for address in base if address in addresses]
    return list(addresses[: len(retained)]) != retained
