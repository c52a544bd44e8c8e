from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel


class BlockSample(SQLModel, table=True):
    """The market at the end of one block. A row exists until its block is finalized and merged into the candles.

    A high or low cannot be removed from a candle again, whereas a reorganization simply deletes these rows.
    """

    __tablename__ = "block_samples"

    block_number: int = Field(sa_type=BigInteger, primary_key=True, sa_column_kwargs={"autoincrement": False})
    block_hash: str
    timestamp: int = Field(sa_type=BigInteger)
    # US dollars per unit, by currency. A currency whose feed is stale is absent.
    exchange_rates: dict[str, float] = Field(sa_type=JSONB)
    # By price id. A token without a price, or without a swap in the block, is absent.
    prices_usd: dict[str, float] = Field(sa_type=JSONB)
    volumes_usd: dict[str, float] = Field(sa_type=JSONB)


class StoredCandle(SQLModel, table=True):
    """A candle over finalized blocks. Each block's price was converted at that block's exchange rate."""

    __tablename__ = "candles"
    __table_args__ = (Index("ix_candles_interval_time", "interval", "time"),)

    price_id: str = Field(primary_key=True)
    currency: str = Field(primary_key=True)
    interval: str = Field(primary_key=True)
    time: int = Field(sa_type=BigInteger, primary_key=True)
    open: float
    high: float
    low: float
    close: float
    volume: float
    first_block: int = Field(sa_type=BigInteger)


class CandleCoverage(SQLModel, table=True):
    """The single row that holds the contiguous, inclusive range of blocks in the candles."""

    __tablename__ = "candle_coverage"

    id: int = Field(default=1, primary_key=True)
    first_block: int = Field(sa_type=BigInteger)
    last_block: int = Field(sa_type=BigInteger)
