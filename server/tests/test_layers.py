import ast
from pathlib import Path

import pytest

PACKAGE_DIRECTORY = Path(__file__).parent.parent / "cornerpost"

# A package or module imports only from those before it.
LAYERS = [
    "__init__",
    "settings",
    "api",
    "upstream",
    "coverage",
    "resources",
    "lookup",
    "routes",
    "app",
    "serving",
    "setup_errors",
    "probe",
    "cli",
    "__main__",
]


def list_imported_layers(path):
    names = []
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.ImportFrom):
            names += [f"{node.module}.{alias.name}" for alias in node.names]
        elif isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
    return {name.split(".")[1] for name in names if name.startswith("cornerpost.")}


@pytest.mark.parametrize(
    "path",
    sorted(path.relative_to(PACKAGE_DIRECTORY) for path in PACKAGE_DIRECTORY.rglob("*.py")),
    ids=str,
)
def test_a_module_imports_only_from_earlier_layers(path):
    layer_index = LAYERS.index(path.parts[0].removesuffix(".py"))

    assert list_imported_layers(PACKAGE_DIRECTORY / path) <= set(LAYERS[: layer_index + 1])
