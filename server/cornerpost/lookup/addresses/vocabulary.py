"""The words of US addresses and their canonical spellings."""

import re
import unicodedata


def _index_spellings(table: str) -> dict[str, str]:
    """Map each spelling in a comma-separated group to the group's first spelling."""
    groups = [group.split() for group in table.split(",")]
    return {spelling: group[0] for group in groups for spelling in group}


DIRECTIONS = _index_spellings(
    "N NORTH, S SOUTH, E EAST, W WEST, NE NORTHEAST, NW NORTHWEST, SE SOUTHEAST, SW SOUTHWEST"
)
STREET_TYPES = _index_spellings(
    """ALY ALLEY, AVE AV AVENUE, BLVD BL BLV BOULEVARD, CIR CIRCLE, CRES CRESCENT, CT CRT COURT,
    CV COVE, DR DRV DRIVE, EXPY EXPRESSWAY, FWY FREEWAY, HWY HIGHWAY, LN LANE, LOOP LP, PATH,
    PIKE, PKWY PKY PARKWAY, PL PLACE, PLZ PLAZA, RD ROAD, SQ SQUARE, ST STR STREET,
    TER TERR TERRACE, TPKE TURNPIKE, TRL TR TRAIL, WALK, WAY WY"""
)
UNIT_DESIGNATORS = _index_spellings(
    "#, APT APARTMENT, BLDG BUILDING, FLOOR, LOT, NO, RM ROOM, SPC SPACE, STE SUITE, TRLR, UNIT"
)
STATE_CODES_BY_NAME = {
    " ".join(name): code
    for code, *name in map(
        str.split,
        """AL ALABAMA, AK ALASKA, AZ ARIZONA, AR ARKANSAS, CA CALIFORNIA, CO COLORADO,
        CT CONNECTICUT, DE DELAWARE, DC DISTRICT OF COLUMBIA, FL FLORIDA, GA GEORGIA, HI HAWAII,
        ID IDAHO, IL ILLINOIS, IN INDIANA, IA IOWA, KS KANSAS, KY KENTUCKY, LA LOUISIANA, ME MAINE,
        MD MARYLAND, MA MASSACHUSETTS, MI MICHIGAN, MN MINNESOTA, MS MISSISSIPPI, MO MISSOURI,
        MT MONTANA, NE NEBRASKA, NV NEVADA, NH NEW HAMPSHIRE, NJ NEW JERSEY, NM NEW MEXICO,
        NY NEW YORK, NC NORTH CAROLINA, ND NORTH DAKOTA, OH OHIO, OK OKLAHOMA, OR OREGON,
        PA PENNSYLVANIA, PR PUERTO RICO, RI RHODE ISLAND, SC SOUTH CAROLINA, SD SOUTH DAKOTA,
        TN TENNESSEE, TX TEXAS, UT UTAH, VT VERMONT, VA VIRGINIA, WA WASHINGTON, WV WEST VIRGINIA,
        WI WISCONSIN, WY WYOMING""".split(","),
    )
}
# Units that have no number.
UNIT_NAMES = _index_spellings("BSMT BASEMENT, FRNT, LOWR LOWER, REAR, UPPR UPPER")

# The Postal Service counts many of these as street types. They are treated as part of the name,
# because "Oak Ridge" is a different street from "Oak" even in a layer that omits types.
# The full spelling comes first so that LAKE SHR, once joined, equals LAKESHORE.
_NAME_WORDS = _index_spellings(
    """BEACH BCH, BEND BND, BLUFF BLF, BRIDGE BRG, BROOK BRK, CANYON CYN, CENTER CENTRE CTR,
    CO COUNTY, CREEK CRK, CREST CRST, CROSSING XING, DR DOCTOR, ESTATES ESTS, EXTENSION EXT,
    FALLS FLS, FOREST FRST, FORT FT, GARDENS GDNS, GLEN GLN, GREEN GRN, GROVE GRV, HARBOR HBR,
    HEIGHTS HTS, HILL HL, HILLS HLS, HOLLOW HOLW, ISLAND IS, JR JUNIOR, KNOLL KNL, LAKE LK,
    LANDING LNDG, MANOR MNR, MEADOW MDW, MEADOWS MDWS, MOUNT MT, MOUNTAIN MTN, PARK PK,
    POINT POINTE PT PTE, RIDGE RDG, RIVER RIV, RTE ROUTE, SHORE SHR, SHORES SHRS, SPRING SPG,
    SPRINGS SPGS, ST SAINT, STATION STA, TRACE TRCE, VALLEY VLY, VIEW VW, VILLAGE VLG,
    VISTA VIS, COMMONS CMNS, CURVE CURV, JUNCTION JCT, ORCHARD ORCH, SUMMIT SMT"""
)
_NUMBER_WORDS = _index_spellings(
    """1 ONE FIRST, 2 TWO SECOND, 3 THREE THIRD, 4 FOUR FOURTH, 5 FIVE FIFTH, 6 SIX SIXTH,
    7 SEVEN SEVENTH, 8 EIGHT EIGHTH, 9 NINE NINTH, 10 TEN TENTH, 11 ELEVEN ELEVENTH,
    12 TWELVE TWELFTH, 13 THIRTEEN THIRTEENTH, 14 FOURTEEN FOURTEENTH, 15 FIFTEEN FIFTEENTH,
    16 SIXTEEN SIXTEENTH, 17 SEVENTEEN SEVENTEENTH, 18 EIGHTEEN EIGHTEENTH,
    19 NINETEEN NINETEENTH, 20 TWENTY TWENTIETH, 30 THIRTY THIRTIETH, 40 FORTY FORTIETH,
    50 FIFTY FIFTIETH, 60 SIXTY SIXTIETH, 70 SEVENTY SEVENTIETH, 80 EIGHTY EIGHTIETH,
    90 NINETY NINETIETH"""
)
ORDINAL = re.compile(r"([0-9]+)(?:ST|ND|RD|TH)")

_CANONICAL_WORDS = (
    DIRECTIONS | STREET_TYPES | UNIT_NAMES | _NAME_WORDS | _NUMBER_WORDS | {"CR": "CO RD"}
)


def canonicalize_word(word: str) -> str:
    """Return the comparison form of an upper-case `word`: SIXTH and 6TH both give 6."""
    if not (word.isascii() and word.isalnum()):
        word = "".join(filter(str.isalnum, unicodedata.normalize("NFKD", word)))
    if word[:1].isdigit():
        ordinal = ORDINAL.fullmatch(word)
        return (ordinal[1] if ordinal else word).lstrip("0") or "0"
    return _CANONICAL_WORDS.get(word, word)


def is_identifier(word: str) -> bool:
    """Return whether `word` can identify a unit or route, as 12, B and 4C can."""
    has_digit = not word.isalpha() and any(map(str.isdigit, word))
    return len(word) == 1 or (has_digit and not ORDINAL.fullmatch(word))
