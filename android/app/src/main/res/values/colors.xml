<resources>
    <color name="navy">#021526</color>
    <color name="accent">#CF3F1C</color>
</resources>
