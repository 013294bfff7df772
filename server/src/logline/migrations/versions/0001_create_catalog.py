"""Create the catalog tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_version",
        sa.Column("number", sa.Integer, primary_key=True),
        sa.Column("index_name", sa.String, nullable=False, unique=True),
        sa.Column("published_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "title",
        sa.Column("version_number", sa.Integer, primary_key=True),
        sa.Column("id", sa.String(collation="C"), primary_key=True),
        sa.Column("document", sa.Text, nullable=False),
    )
    op.create_table(
        "source_record",
        sa.Column("id", sa.String(collation="C"), primary_key=True),
        sa.Column("title_id", sa.String(collation="C"), index=True),
        sa.Column("source", sa.String, nullable=False),
        sa.Column("kind", sa.String, nullable=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("year", sa.Integer),
        sa.Column("imdb_id", sa.String),
        sa.Column("cast_names", sa.String, nullable=False),
        sa.Column("vote_count", sa.Integer),
        sa.Column("popularity", sa.Double),
        sa.Column("poster_url", sa.String),
        sa.Column("document", sa.Text, nullable=False),
    )
    op.create_table(
        "poster",
        sa.Column("title_id", sa.String(collation="C"), primary_key=True),
        sa.Column("digest", sa.String, nullable=False),
        sa.Column("source_url", sa.String),
    )


def downgrade() -> None:
    for table_name in ("poster", "source_record", "title", "catalog_version"):
        op.drop_table(table_name)
