<resources>
    <!-- The light values of src/theme/tokens.json. -->
    <color name="background">#faf8f5</color>
    <color name="primary">#1b1a1f</color>

    <!-- No night variant: launchers cache the icon across theme changes. -->
    <color name="ic_launcher_background">#faf8f5</color>
</resources>
