<resources>
    <color name="paper">#1B1C16</color>
    <color name="accent">#C3D18A</color>
    <bool name="is_light">false</bool>
</resources>
