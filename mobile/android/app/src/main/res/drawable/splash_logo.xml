<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="#067A77"
        android:pathData="M116,88 h56 a28,28 0 0 1 28,28 v56 a28,28 0 0 1 -28,28 h-56 a28,28 0 0 1 -28,-28 v-56 a28,28 0 0 1 28,-28 z" />
    <path
        android:fillColor="#FFC46B"
        android:pathData="M135.04,113.76 h17.92 a6.16,6.16 0 0 1 6.16,6.16 v4.48 a6.16,6.16 0 0 1 -6.16,6.16 h-17.92 a6.16,6.16 0 0 1 -6.16,-6.16 v-4.48 a6.16,6.16 0 0 1 6.16,-6.16 z" />
    <path
        android:fillColor="#9BE3DE"
        android:pathData="M124.4,135.6 h39.2 a6.16,6.16 0 0 1 6.16,6.16 v4.48 a6.16,6.16 0 0 1 -6.16,6.16 h-39.2 a6.16,6.16 0 0 1 -6.16,-6.16 v-4.48 a6.16,6.16 0 0 1 6.16,-6.16 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M114.32,157.44 h59.36 a6.16,6.16 0 0 1 6.16,6.16 v4.48 a6.16,6.16 0 0 1 -6.16,6.16 h-59.36 a6.16,6.16 0 0 1 -6.16,-6.16 v-4.48 a6.16,6.16 0 0 1 6.16,-6.16 z" />
</vector>
