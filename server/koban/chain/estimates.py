"""Simulates a transaction that the app is about to sign."""

from koban.chain.failures import explain_revert, is_token_call
from koban.chain.schemas import EstimateRequest
from koban.errors import ApiError
from koban.node.client import NodeClient
from koban.node.multicall import encode_word
from koban.node.simulation import RevertError, estimate_gas, simulate_call


async def estimate_transaction(node: NodeClient, request: EstimateRequest) -> int:
    """Return the gas that `request` needs, or raise a 422 that says why it would fail."""
    call = (request.sender, request.to, request.data, request.value)
    try:
        return_data = await simulate_call(node, *call)
        # Some tokens return false instead of reverting, which eth_estimateGas reports as a success.
        if is_token_call(request.data) and return_data == encode_word(False):
            raise RevertError("token returned false")
        return await estimate_gas(node, *call)
    except RevertError as error:
        failure = explain_revert(error.reason, request.data)
        raise ApiError(422, failure.code, failure.message) from error
