<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFC46B"
        android:pathData="M48.72,36.18 h10.56 a3.63,3.63 0 0 1 3.63,3.63 v2.64 a3.63,3.63 0 0 1 -3.63,3.63 h-10.56 a3.63,3.63 0 0 1 -3.63,-3.63 v-2.64 a3.63,3.63 0 0 1 3.63,-3.63 z" />
    <path
        android:fillColor="#9BE3DE"
        android:pathData="M42.45,49.05 h23.1 a3.63,3.63 0 0 1 3.63,3.63 v2.64 a3.63,3.63 0 0 1 -3.63,3.63 h-23.1 a3.63,3.63 0 0 1 -3.63,-3.63 v-2.64 a3.63,3.63 0 0 1 3.63,-3.63 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M36.51,61.92 h34.98 a3.63,3.63 0 0 1 3.63,3.63 v2.64 a3.63,3.63 0 0 1 -3.63,3.63 h-34.98 a3.63,3.63 0 0 1 -3.63,-3.63 v-2.64 a3.63,3.63 0 0 1 3.63,-3.63 z" />
</vector>
