<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.72" android:pathData="M4,10L25,27L15,34Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.86" android:pathData="M17,3L31,22L24,27Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M3,45L15,32L35,15L41,17L46,22L39,23L33,36L18,39Z" />
    </group>
</vector>
