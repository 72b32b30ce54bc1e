import {memo} from 'react';
import type {CategoryId} from '../../domain/catalogue';
import {CATEGORY_SCENES, SCENE_HEIGHT, SCENE_WIDTH} from './categoryScenes';
import {GradientRect} from './parts';
import {SceneCanvas} from './SceneCanvas';
import {SCRIM} from './SceneCaption';

interface CategorySceneProps {
  categoryId: CategoryId;
  /** Crops the foreground, and draws the scrim inside the scene so that it can fade with it. */
  isHeader?: boolean;
  /** Fades the bottom edge into a dark screen behind it. */
  isFading?: boolean;
}

const HEADER_HEIGHT = 126;
const SCRIM_HEIGHT = 66;
const FADE_HEIGHT = 24;

export const CategoryScene = memo(
  ({categoryId, isHeader, isFading}: CategorySceneProps) => {
    const Scene = CATEGORY_SCENES[categoryId];
    const height = isHeader ? HEADER_HEIGHT : SCENE_HEIGHT;
    return (
      <SceneCanvas
        width={SCENE_WIDTH}
        height={height}
        fadeStartY={isFading ? height - FADE_HEIGHT : undefined}>
        <Scene />
        {isHeader && (
          <GradientRect
            {...SCRIM}
            y={height - SCRIM_HEIGHT}
            width={SCENE_WIDTH}
            height={SCRIM_HEIGHT}
          />
        )}
      </SceneCanvas>
    );
  },
);
