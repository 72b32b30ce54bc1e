@font-face {
  font-family: Figtree-Light;
  src: url('@expo-google-fonts/figtree/300Light/Figtree_300Light.ttf');
}
@font-face {
  font-family: Figtree-Regular;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #152343;
}
#root {
  display: flex;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* Views are positioned, so an unpositioned drawing would paint under an earlier background. */
svg {
  position: relative;
  flex-shrink: 0;
}

.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #070b18;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1b2236;
  border-radius: 44px;
}
.phone.landscape {
  width: 740px;
  height: 360px;
}

#panel {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
  color: #c3d3df;
  font:
    14px Figtree-Regular,
    sans-serif;
}
#panel h2 {
  margin: 18px 0 8px;
  color: #fff;
  font: 15px Figtree-SemiBold;
}
#panel p {
  margin: 6px 0;
}
#panel button,
#panel ::file-selector-button {
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border: 1px solid #34405f;
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#panel button:hover {
  background: #1b2236;
}

.picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid;
  border-radius: 16px;
  font: 16px Figtree-Regular;
}
.picker[type='time'] {
  min-height: 104px;
  border-radius: 24px;
  font: 52px Figtree-Light;
  text-align: center;
}
.picker[type='time']::-webkit-calendar-picker-indicator {
  display: none;
}
