from rest_framework import serializers

from market_data.prices import MAX_SYMBOL_COUNT


class RatesQuerySerializer(serializers.Serializer):
    base = serializers.RegexField("^[A-Za-z]{3}$", default="USD")
    date = serializers.DateField(required=False)


class RateTableSerializer(serializers.Serializer):
    base = serializers.CharField()
    date = serializers.DateField()
    rates = serializers.DictField(child=serializers.CharField())


class PricesQuerySerializer(serializers.Serializer):
    symbols = serializers.CharField(help_text="Comma-separated, such as `AAPL,BTC/USD`.")

    def validate_symbols(self, text: str) -> list[str]:
        symbols = list(dict.fromkeys(symbol.strip().upper() for symbol in text.split(",")))
        if len(symbols) > MAX_SYMBOL_COUNT:
            raise serializers.ValidationError(f"symbols has more than {MAX_SYMBOL_COUNT} items.")
        return symbols


class PriceSerializer(serializers.Serializer):
    symbol = serializers.CharField()
    price = serializers.CharField()
    currency = serializers.CharField()
    at = serializers.DateTimeField()
