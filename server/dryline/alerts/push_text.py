"""The title and body of a push, in the device's language."""

from dataclasses import dataclass

from babel.dates import format_date
from babel.lists import format_list

from dryline.alerts.models import AlertRecord
from dryline.catalog.service import find_road, is_usually_closed
from dryline.schemas import Language


@dataclass(frozen=True)
class Translation:
    title: str
    window: str
    hazards: str
    usually_closed: str
    more_alerts: str
    hazard_names: dict[str, str]


TRANSLATIONS: dict[Language, Translation] = {
    "en": Translation(
        title="{road} scores {score} on {weekday}",
        window="Best time {start:%H:%M}–{end:%H:%M}",
        hazards="Watch for {hazards}",
        usually_closed="Usually closed",
        more_alerts="and {count} more",
        hazard_names={
            "ice": "ice",
            "snow": "snow",
            "strongGusts": "strong gusts",
            "heavyRain": "heavy rain",
            "highTemperature": "extreme heat",
        },
    ),
    "de": Translation(
        title="{road}: {score} Punkte am {weekday}",
        window="Beste Zeit {start:%H:%M}–{end:%H:%M}",
        hazards="Achtung: {hazards}",
        usually_closed="Meist gesperrt",
        more_alerts="und {count} weitere",
        hazard_names={
            "ice": "Glätte",
            "snow": "Schnee",
            "strongGusts": "starke Böen",
            "heavyRain": "Starkregen",
            "highTemperature": "große Hitze",
        },
    ),
}


def format_title(alert: AlertRecord, *, language: Language) -> str:
    return TRANSLATIONS[language].title.format(
        road=alert.destination.name,
        score=alert.score,
        weekday=format_date(alert.ride_date, "EEEE", locale=language),
    )


def format_body(alert: AlertRecord, *, language: Language, other_alert_count: int) -> str:
    translation = TRANSLATIONS[language]
    parts = [translation.window.format(start=alert.window_start, end=alert.window_end)]
    if alert.hazards:
        hazard_names = [translation.hazard_names[hazard] for hazard in alert.hazards]
        parts.append(translation.hazards.format(hazards=format_list(hazard_names, locale=language)))
    catalog_id = alert.destination.catalog_id
    road = find_road(catalog_id) if catalog_id else None
    if road and is_usually_closed(road, alert.ride_date):
        parts.append(translation.usually_closed)
    if other_alert_count > 0:
        parts.append(translation.more_alerts.format(count=other_alert_count))
    return " · ".join(parts)
