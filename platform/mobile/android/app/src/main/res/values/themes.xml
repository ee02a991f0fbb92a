<resources>
    <style name="Theme.Withal" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the text cursor, the selection handles and the date dialogs. -->
        <item name="colorAccent">@color/primary</item>
        <!-- Text fields draw their own border, and AppCompat's drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Withal.Launch">
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
    </style>
</resources>
