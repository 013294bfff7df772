from collections.abc import Iterable

from sqlalchemy import ARRAY, String, any_, bindparam, select
from sqlalchemy.orm import Session

from logline.titles.model import CatalogVersionRow, TitleRow
from logline.titles.schemas import Title
from logline.titles.version import CatalogVersion

_SELECT_PUBLISHED_VERSION = (
    select(CatalogVersionRow.number, CatalogVersionRow.index_name)
    .where(CatalogVersionRow.published_at.is_not(None))
    .order_by(CatalogVersionRow.number.desc())
    .limit(1)
)

# One array parameter keeps the statement constant, so PostgreSQL prepares it once.
_SELECT_DOCUMENTS = select(TitleRow.id, TitleRow.document).where(
    TitleRow.version_number == bindparam("version_number"),
    TitleRow.id == any_(bindparam("title_ids", type_=ARRAY(String))),
)


def get_published_version(session: Session) -> CatalogVersion | None:
    row = session.execute(_SELECT_PUBLISHED_VERSION).first()
    return CatalogVersion(row.number, row.index_name) if row else None


def get_titles(
    session: Session, version: CatalogVersion, title_ids: Iterable[str]
) -> dict[str, Title]:
    """Return the titles of `version` by id. Unknown ids are absent from the result."""
    parameters = {"version_number": version.number, "title_ids": list(title_ids)}
    rows = session.connection().execute(_SELECT_DOCUMENTS, parameters).all()
    return {title_id: Title.model_validate_json(document) for title_id, document in rows}
