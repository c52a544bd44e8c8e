from sqlmodel import Field, SQLModel


class DatabaseIdentity(SQLModel, table=True):
    """Names the database in which the rows were written. In a restored dump, it names another one."""

    __tablename__ = "database_identities"

    identity: str = Field(primary_key=True)
