<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Fits the 120-unit logo inside the 66 dp safe zone of an adaptive icon. -->
    <group
        android:scaleX="0.48"
        android:scaleY="0.48"
        android:translateX="25.2"
        android:translateY="26">
        <path
            android:pathData="M21,36 L39,85"
            android:strokeColor="#EE6C5A"
            android:strokeLineCap="round"
            android:strokeWidth="21" />
        <path
            android:pathData="M39,85 L60,45"
            android:strokeAlpha="0.9"
            android:strokeColor="#E9A23B"
            android:strokeLineCap="round"
            android:strokeWidth="21" />
        <path
            android:pathData="M60,45 L81,85"
            android:strokeAlpha="0.9"
            android:strokeColor="#2FA69A"
            android:strokeLineCap="round"
            android:strokeWidth="21" />
        <path
            android:pathData="M81,85 L99,36"
            android:strokeAlpha="0.9"
            android:strokeColor="#6C7BE8"
            android:strokeLineCap="round"
            android:strokeWidth="21" />
    </group>
</vector>
