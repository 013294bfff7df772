"""Add the alternate names that matching reads."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "source_record", sa.Column("alternate_names", sa.String, nullable=False, server_default="")
    )


def downgrade() -> None:
    op.drop_column("source_record", "alternate_names")
