from pydantic import Field

from dryline.schemas import ApiModel, ElevationM, Latitude, Longitude


class Place(ApiModel):
    name: str
    region: str = Field(description="Empty where the region is unknown.")
    lat: Latitude
    lon: Longitude
    country: str = Field(description="ISO 3166-1 alpha-2 code.")
    elevation_m: ElevationM | None
    catalog_id: str | None = Field(description="Set if the place is a catalogue road.")
