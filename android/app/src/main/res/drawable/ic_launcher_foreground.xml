<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The paths of web/public/logo.svg, centred inside the 66 dp safe zone. -->
    <group android:scaleX="0.9" android:scaleY="0.9" android:translateX="25.2" android:translateY="25.2">
        <path
            android:pathData="M27,14v36M12,32h21"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="9"
            android:strokeLineCap="round" />
        <path
            android:pathData="M42,22l10,10l-10,10"
            android:strokeColor="#F2A154"
            android:strokeWidth="9"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
