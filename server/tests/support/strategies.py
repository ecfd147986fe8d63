"""Hypothesis strategies that corrupt a valid JSON document."""

from hypothesis import strategies as st

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=12),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=4), children, max_size=2)
    ),
    max_leaves=4,
)


def list_paths(value, prefix=()):
    yield prefix
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield from list_paths(value[key], (*prefix, key))


def replace_value(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_value(value[path[0]], path[1:], replacement)
    return copy


@st.composite
def draw_corruption(draw):
    """Draw a function that replaces one value, at any depth, of the document that it receives."""
    path_index, replacement = draw(st.integers(0, 10_000)), draw(JSON_VALUES)

    def corrupt_document(document):
        paths = list(list_paths(document))
        return replace_value(document, paths[path_index % len(paths)], replacement)

    return corrupt_document
