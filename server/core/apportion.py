from collections.abc import Sequence


def apportion_total(total: int, weights: Sequence[int]) -> list[int]:
    """Split `total` in proportion to the positive `weights`, by the largest remainder method."""
    shares, remainders = zip(
        *(divmod(total * weight, sum(weights)) for weight in weights), strict=True
    )
    indexes = sorted(range(len(weights)), key=lambda index: -remainders[index])
    rounded_up_indexes = indexes[: total - sum(shares)]
    return [share + (index in rounded_up_indexes) for index, share in enumerate(shares)]
