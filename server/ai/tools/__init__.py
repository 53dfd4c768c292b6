"""The AI tools. Each package here exports one `tool`."""

import importlib
import pkgutil

from ai.tool import Tool

_modules = [importlib.import_module(f"{__name__}.{m.name}") for m in pkgutil.iter_modules(__path__)]

TOOLS: dict[str, Tool] = {module.tool.mini_app_id: module.tool for module in _modules}
