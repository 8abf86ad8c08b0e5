"""Loads the ONNX models that ship inside their makers' packages."""

import os
from importlib.metadata import distribution
from pathlib import Path

# onnxruntime's official builds report to Microsoft unless this is set before the import.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

import onnxruntime


def locate_package_file(package_name: str, relative_path: str) -> Path:
    """Finds a file without importing its package: `silero_vad` would import PyTorch."""
    return Path(str(distribution(package_name).locate_file(relative_path)))


def load_onnx_model(path: Path) -> onnxruntime.InferenceSession:
    """Returns a session that runs on the calling thread and that threads can share."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # The arena never shrinks, so one long input would raise the worker's memory for good.
    options.enable_cpu_mem_arena = False
    return onnxruntime.InferenceSession(str(path), options, providers=["CPUExecutionProvider"])
