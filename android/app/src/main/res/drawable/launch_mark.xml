<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.417" android:scaleY="0.417">
        <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="M21 12H79Q83 12 84.5 15.5L92 32A10.5 9 0 0 1 71 32A10.5 9 0 0 1 50 32A10.5 9 0 0 1 29 32A10.5 9 0 0 1 8 32L15.5 15.5Q17 12 21 12ZM15 47H85V80Q85 88 77 88H23Q15 88 15 80ZM43 56V79L62 67.5Z" />
    </group>
</vector>
