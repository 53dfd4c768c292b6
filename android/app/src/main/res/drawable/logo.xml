<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="30" android:viewportHeight="30">
    <path android:fillColor="#7A5AF8" android:pathData="M4,0h6a4,4 0 0 1 4,4v6a4,4 0 0 1 -4,4h-6a4,4 0 0 1 -4,-4v-6a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#E8620C" android:pathData="M16,7a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" />
    <path android:fillColor="#1E9E55" android:pathData="M0,23a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" />
    <path android:fillColor="#1F7AF5" android:pathData="M20,16h6a4,4 0 0 1 4,4v6a4,4 0 0 1 -4,4h-6a4,4 0 0 1 -4,-4v-6a4,4 0 0 1 4,-4z" />
</vector>
