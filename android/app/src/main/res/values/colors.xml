<resources>
    <color name="brand">#133E87</color>
    <color name="primary">#133E87</color>
    <color name="background_start">#FFFFFF</color>
    <color name="background_end">#B1F0F7</color>
</resources>
