<!-- The status bar draws only this icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M6,3 H18 A4,4 0 0 1 22,7 V14 A4,4 0 0 1 18,18 H11 L6,22 V18 A4,4 0 0 1 2,14 V7 A4,4 0 0 1 6,3 Z M6,7 V9 H18 V7 Z M6,12 V14 H14 V12 Z" />
</vector>
