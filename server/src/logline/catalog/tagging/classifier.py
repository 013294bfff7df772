"""Multi-label logistic regression in which the labels share the weights of their own evidence."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import expit

Matrix = NDArray[np.float32]

L2_PENALTY = 2.0
MAX_ITERATIONS = 60
# The shared weights get gradients from all labels, so L-BFGS converges sooner with smaller steps.
SHARED_WEIGHT_SCALE = 0.1


@dataclass(frozen=True)
class Features:
    """The inputs for some titles.

    `general` has the shape (title, feature) and gets one weight per feature and label.
    `specific` has the shape (title, label, feature) and gets one weight per feature, so a label
    with a dozen examples learns from all the others how far to trust its description and phrases.
    """

    general: Matrix
    specific: Matrix


@dataclass(frozen=True)
class Classifier:
    general_weights: Matrix
    specific_weights: Matrix
    intercepts: Matrix

    def compute_logits(self, features: Features) -> Matrix:
        general = features.general @ self.general_weights
        return general + np.tensordot(features.specific, self.specific_weights, 1) + self.intercepts


def fit_classifier(features: Features, targets: Matrix) -> Classifier:
    """Minimize the log loss on `targets` (title, label) plus an L2 penalty on general weights."""
    label_count = targets.shape[1]
    general_count = features.general.shape[1] * label_count
    specific_count = features.specific.shape[2]
    frequencies = (targets.sum(axis=0) + 1) / (len(targets) + 2)
    prior_logits = np.log(frequencies / (1 - frequencies))

    def create_classifier(parameters: NDArray[np.float64]) -> Classifier:
        general, specific, intercepts = np.split(
            parameters.astype(np.float32), [general_count, general_count + specific_count]
        )
        return Classifier(
            general.reshape(-1, label_count),
            specific * SHARED_WEIGHT_SCALE,
            intercepts + prior_logits,
        )

    def compute_loss(parameters: NDArray[np.float64]) -> tuple[float, NDArray[np.float64]]:
        classifier = create_classifier(parameters)
        logits = classifier.compute_logits(features)
        errors = expit(logits) - targets
        losses = np.maximum(logits, 0) + np.log1p(np.exp(-np.abs(logits))) - targets * logits
        squared_norm = np.square(classifier.general_weights).sum(dtype=np.float64)
        gradients = [
            (features.general.T @ errors + L2_PENALTY * classifier.general_weights).ravel(),
            np.tensordot(errors, features.specific, 2) * SHARED_WEIGHT_SCALE,
            errors.sum(axis=0),
        ]
        loss = losses.sum(dtype=np.float64) + L2_PENALTY / 2 * squared_norm
        return float(loss), np.concatenate(gradients, dtype=np.float64)

    result = minimize(
        compute_loss,
        np.zeros(general_count + specific_count + label_count),
        jac=True,
        method="L-BFGS-B",
        options={"maxiter": MAX_ITERATIONS},
    )
    return create_classifier(result.x)
