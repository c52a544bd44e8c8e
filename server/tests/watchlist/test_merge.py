import pytest
from hypothesis import given
from hypothesis import strategies as st

from koban.watchlist.merge import merge_watchlists

watchlists = st.lists(st.sampled_from("ABCDEF"), unique=True)


@pytest.mark.parametrize(
    ("base", "local", "stored", "expected"),
    [
        pytest.param("", "CA", "AB", "ABC", id="first sign-in"),
        pytest.param("AB", "ABC", "ABD", "ABDC", id="both added"),
        pytest.param("ABC", "CAB", "AB", "AB", id="removed token moved on another device"),
        pytest.param("ABC", "ABCD", "CBA", "CBAD", id="added here and reordered elsewhere"),
        pytest.param("ABC", "CAB", "BACD", "CABD", id="both reordered"),
    ],
)
def test_merge(base, local, stored, expected):
    assert merge_watchlists(base=list(base), local=list(local), stored=list(stored)) == list(expected)


@given(base=watchlists, stored=watchlists)
def test_unedited_device_takes_the_stored_list(base, stored):
    assert merge_watchlists(base=base, local=base, stored=stored) == stored


@given(base=watchlists, local=watchlists)
def test_unchanged_server_takes_the_local_list(base, local):
    assert merge_watchlists(base=base, local=local, stored=base) == local


@given(base=watchlists, local=watchlists, stored=watchlists)
def test_merge_applies_every_addition_and_removal_once(base, local, stored):
    common_tokens = set(local) & set(stored)
    added_tokens = (set(local) | set(stored)) - set(base)

    assert sorted(merge_watchlists(base=base, local=local, stored=stored)) == sorted(common_tokens | added_tokens)


@given(base=watchlists, local=watchlists, stored=watchlists)
def test_repeated_request_changes_nothing(base, local, stored):
    merged = merge_watchlists(base=base, local=local, stored=stored)

    assert merge_watchlists(base=base, local=local, stored=merged) == merged
