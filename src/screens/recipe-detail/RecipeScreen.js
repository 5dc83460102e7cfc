import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Page } from '../../components/Page.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useCatalogIndex, useSettingsStore } from '../../hooks/useStores.js';
import { AmountControls } from './AmountControls.js';
import { PersonalNotes } from './PersonalNotes.js';
import { RecipeHeader } from './RecipeHeader.js';
import { RecipeHero } from './RecipeHero.js';
import { RecipeSpec } from './RecipeSpec.js';
import { RevisedSpec } from './RevisedSpec.js';

export function RecipeScreen({ id }) {
  const index = useCatalogIndex();
  const isFocused = useIsFocused();
  const recordRecipeView = useSettingsStore((state) => state.recordRecipeView);
  const [servings, setServings] = useState(1);
  const recipe = index.recipesById.get(id);

  useEffect(() => {
    recordRecipeView(id);
  }, [recordRecipeView, id]);

  return (
    <Screen>
      {isFocused && <KeepAwake />}
      <RecipeHeader recipeId={id} recipe={recipe} servings={servings} />
      <Page>
        {recipe ? (
          <RecipeBody recipe={recipe} servings={servings} onChangeServings={setServings} />
        ) : (
          <EmptyState
            icon="archive-outline"
            title="Recipe retired"
            message={`${index.retiredRecipesById.get(id)?.name ?? 'This drink'} is not in the current catalog. Your notes on it are kept.`}
          />
        )}
        <AfterFirstPaint>
          <PersonalNotes recipeId={id} />
        </AfterFirstPaint>
      </Page>
    </Screen>
  );
}

function RecipeBody({ recipe, servings, onChangeServings }) {
  const Spec = recipe.bookStatus === 'revised' ? RevisedSpec : RecipeSpec;
  return (
    <>
      <RecipeHero recipe={recipe} />
      <AmountControls servings={servings} onChangeServings={onChangeServings} />
      <Spec recipe={recipe} servings={servings} />
      {recipe.description && (
        <Section title="About this drink">
          <Text>{recipe.description}</Text>
        </Section>
      )}
    </>
  );
}

function KeepAwake() {
  // Deactivation rejects on Android once the activity is gone, when there is nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
