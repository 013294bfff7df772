import numpy as np

from logline.catalog.tagging.classifier import Features, fit_classifier


def test_general_features_get_a_weight_per_label():
    targets = np.tile(np.eye(2, dtype=np.float32), (50, 1))
    features = Features(general=targets, specific=np.zeros((100, 2, 1), dtype=np.float32))

    logits = fit_classifier(features, targets).compute_logits(features)

    assert np.array_equal(logits > 0, targets)


def test_a_label_with_one_example_learns_from_the_specific_features_of_the_others():
    targets = np.zeros((100, 2), dtype=np.float32)
    targets[:50, 0] = 1
    targets[0, 1] = 1
    features = Features(np.zeros((100, 1), dtype=np.float32), specific=targets[..., np.newaxis])

    logits = fit_classifier(features, targets).compute_logits(features)

    assert np.array_equal(logits > 0, targets)
