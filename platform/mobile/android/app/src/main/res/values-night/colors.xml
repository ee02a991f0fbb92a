<resources>
    <!-- The dark values of src/theme/tokens.json. -->
    <color name="background">#121116</color>
    <color name="primary">#f5f3f0</color>
</resources>
