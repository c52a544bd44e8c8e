// SPDX-License-Identifier: MIT
pragma solidity ^0.8.28;

/// @notice Stores a feed's rounds and emits their events, like the aggregator behind a Chainlink proxy.
contract TestAggregator {
    struct Round {
        int256 answer;
        uint256 updatedAt;
    }

    uint64 public latestRound;
    mapping(uint64 roundNumber => Round) public rounds;

    event AnswerUpdated(int256 indexed current, uint256 indexed roundId, uint256 updatedAt);

    function addRound(int256 answer) external {
        latestRound += 1;
        rounds[latestRound] = Round(answer, block.timestamp);
        emit AnswerUpdated(answer, latestRound, block.timestamp);
    }
}

/// @notice A Chainlink feed proxy whose answer anyone can set.
contract TestFeed {
    uint8 public constant decimals = 8;
    uint16 public constant phaseId = 1;
    TestAggregator public immutable aggregator = new TestAggregator();

    function setAnswer(int256 answer) external {
        aggregator.addRound(answer);
    }

    function phaseAggregators(uint16 phase) external view returns (address) {
        return phase == phaseId ? address(aggregator) : address(0);
    }

    function latestRoundData() external view returns (uint80, int256, uint256, uint256, uint80) {
        return getRoundData((uint80(phaseId) << 64) | aggregator.latestRound());
    }

    /// @param roundId The phase in the upper 16 bits, and the aggregator's round number in the lower 64.
    function getRoundData(uint80 roundId) public view returns (uint80, int256, uint256, uint256, uint80) {
        require(roundId >> 64 == phaseId, "roundId has an unknown phase");
        (int256 answer, uint256 updatedAt) = aggregator.rounds(uint64(roundId));
        return (roundId, answer, updatedAt, updatedAt, roundId);
    }
}
