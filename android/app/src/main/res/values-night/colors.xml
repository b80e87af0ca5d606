<resources>
    <color name="background">#0D1512</color>
    <color name="primary">#6EDC8C</color>
</resources>
