<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M9.36,3.09 h5.28 a1.81,1.81 0 0 1 1.81,1.81 v1.32 a1.81,1.81 0 0 1 -1.81,1.81 h-5.28 a1.81,1.81 0 0 1 -1.81,-1.81 v-1.32 a1.81,1.81 0 0 1 1.81,-1.81 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M6.22,9.53 h11.55 a1.81,1.81 0 0 1 1.81,1.81 v1.32 a1.81,1.81 0 0 1 -1.81,1.81 h-11.55 a1.81,1.81 0 0 1 -1.81,-1.81 v-1.32 a1.81,1.81 0 0 1 1.81,-1.81 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M3.25,15.96 h17.49 a1.81,1.81 0 0 1 1.81,1.81 v1.32 a1.81,1.81 0 0 1 -1.81,1.81 h-17.49 a1.81,1.81 0 0 1 -1.81,-1.81 v-1.32 a1.81,1.81 0 0 1 1.81,-1.81 z" />
</vector>
