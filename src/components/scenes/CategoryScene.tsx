import {memo} from 'react';
import type {CategoryId} from '../../domain/catalogue';
import {CATEGORY_SCENES, SCENE_HEIGHT, SCENE_WIDTH} from './categoryScenes';
import {GradientRect} from './parts';
import {SceneCanvas} from './SceneCanvas';

interface CategorySceneProps {
  categoryId: CategoryId;
  /** A `tile` and a `header` darken their lower part, so that white text over it is legible. */
  variant: 'thumbnail' | 'tile' | 'header';
  /** Fades the bottom edge into a dark screen behind it. */
  isFading?: boolean;
}

const HEADER_HEIGHT = 126;
const SCRIM_HEIGHT = 72;
const SCRIM_COLORS = ['#0A1228', '#0A1228', '#0A1228'];

export const CategoryScene = memo(
  ({categoryId, variant, isFading}: CategorySceneProps) => {
    const Scene = CATEGORY_SCENES[categoryId];
    const height = variant === 'header' ? HEADER_HEIGHT : SCENE_HEIGHT;
    return (
      <SceneCanvas
        width={SCENE_WIDTH}
        height={height}
        fadeStartY={isFading ? height - 24 : undefined}>
        <Scene />
        {variant !== 'thumbnail' && (
          <GradientRect
            y={height - SCRIM_HEIGHT}
            width={SCENE_WIDTH}
            height={SCRIM_HEIGHT}
            colors={SCRIM_COLORS}
            opacities={[0, 0.46, 0.6]}
          />
        )}
      </SceneCanvas>
    );
  },
);
