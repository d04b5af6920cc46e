class ForecastImportError(Exception):
    """A refused import. The message is for the operator, and names the file and the cause."""


class InvalidRunError(Exception):
    """A defect of the files as a set, not of one file. The importer adds their names."""
