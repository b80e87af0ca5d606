<resources>
    <color name="background">#F7FAF8</color>
    <color name="primary">#1B7440</color>
</resources>
