<resources>
    <color name="olive">#4A5A1E</color>
    <color name="paper">#FAF6EC</color>
    <color name="accent">#4A5A1E</color>
    <bool name="is_light">true</bool>
</resources>
