"""One-vs-rest logistic regression over named features, stored as plain arrays."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]
LabelMatrix = NDArray[np.bool_]

_MIN_FEATURE_COUNT = 2
_ABSENT_LABEL_INTERCEPT = -20.0


@dataclass(frozen=True)
class TrainingSettings:
    # Weight by feature kind, the part of a feature's name before the colon.
    kind_weights: Mapping[str, float]
    inverse_regularization: float


@dataclass(frozen=True)
class LinearModel:
    feature_indexes: dict[str, int]
    feature_scales: FloatArray
    # One row per feature and one column per label.
    weights: FloatArray
    intercepts: FloatArray

    def predict_probabilities(self, features: Collection[str]) -> FloatArray:
        indexes, values = _vectorize_features(features, self.feature_indexes, self.feature_scales)
        scores = values @ self.weights[indexes] + self.intercepts
        return np.asarray(1 / (1 + np.exp(-scores)), dtype=np.float32)


def fit_linear_model(
    samples: Sequence[Collection[str]], labels: LabelMatrix, settings: TrainingSettings
) -> LinearModel:
    # Importing scikit-learn takes about a second, and a process with a cached model never needs it.
    from scipy.sparse import csr_matrix
    from sklearn.linear_model import LogisticRegression

    feature_indexes, feature_scales = _build_vocabulary(samples, settings.kind_weights)
    rows = [_vectorize_features(sample, feature_indexes, feature_scales) for sample in samples]
    matrix = csr_matrix(
        (
            np.concatenate([values for _, values in rows], dtype=np.float64),
            np.concatenate([indexes for indexes, _ in rows]),
            np.cumsum([0, *(len(indexes) for indexes, _ in rows)]),
        ),
        shape=(len(samples), len(feature_indexes)),
    )
    weights = np.zeros((len(feature_indexes), labels.shape[1]), dtype=np.float32)
    intercepts = np.full(labels.shape[1], _ABSENT_LABEL_INTERCEPT, dtype=np.float32)
    for label_index in np.flatnonzero(labels.any(axis=0)):
        estimator = LogisticRegression(
            C=settings.inverse_regularization,
            solver="liblinear",
            dual=True,
            tol=0.1,
            random_state=0,
        ).fit(matrix, labels[:, label_index])
        weights[:, label_index] = estimator.coef_[0]
        intercepts[label_index] = estimator.intercept_[0]
    return LinearModel(feature_indexes, feature_scales, weights, intercepts)


def _build_vocabulary(
    samples: Sequence[Collection[str]], kind_weights: Mapping[str, float]
) -> tuple[dict[str, int], FloatArray]:
    """Scale each feature by the weight of its kind and its inverse document frequency."""
    counts = Counter(feature for sample in samples for feature in sample)
    names = sorted(
        name
        for name, count in counts.items()
        if count >= _MIN_FEATURE_COUNT and name.partition(":")[0] in kind_weights
    )
    scales = np.array([kind_weights[name.partition(":")[0]] for name in names])
    scales = scales * (1 + np.log(len(samples) / np.array([counts[name] for name in names])))
    return {name: index for index, name in enumerate(names)}, scales.astype(np.float32)


def _vectorize_features(
    features: Collection[str], feature_indexes: Mapping[str, int], feature_scales: FloatArray
) -> tuple[NDArray[np.intp], FloatArray]:
    # Sorting makes the floating-point sum independent of the process's string hashes.
    known_indexes = sorted(feature_indexes[name] for name in features if name in feature_indexes)
    indexes = np.array(known_indexes, dtype=np.intp)
    values = feature_scales[indexes]
    return indexes, values / (np.linalg.norm(values) or np.float32(1))
