import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState.js';
import { ExpandableList } from '../../components/ExpandableList.js';
import { Header } from '../../components/Header.js';
import { Hero } from '../../components/Hero.js';
import { IngredientLines } from '../../components/IngredientLines.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { Page } from '../../components/Page.js';
import { Pill } from '../../components/Pill.js';
import { RecipeRow } from '../../components/RecipeRow.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { StockCheckbox } from '../../components/StockCheckbox.js';
import { Text } from '../../components/Text.js';
import { UnitControl } from '../../components/UnitControl.js';
import {
  formatRecipeUse,
  listGarnishedRecipes,
  listStyleRecipes,
} from '../../domain/ingredientUses.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useIsStocked } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { RADII } from '../../theme/metrics.js';
import { getCategoryColor } from '../../theme/pillColors.js';

const renderIngredient = (ingredient) => <IngredientRow ingredient={ingredient} />;
const renderRecipe = (recipe) => <RecipeRow recipe={recipe} />;

export function IngredientScreen({ id }) {
  const { goBack } = usePane();
  const ingredient = useCatalogIndex().ingredientsById.get(id);
  return (
    <Screen>
      <Header onBack={goBack} />
      <Page>
        {ingredient ? (
          <IngredientProfile ingredient={ingredient} />
        ) : (
          <EmptyState
            icon="archive-outline"
            title="Ingredient removed"
            message="The latest catalog no longer lists it."
          />
        )}
      </Page>
    </Screen>
  );
}

function IngredientProfile({ ingredient }) {
  const styles = useStyles();
  const isStocked = useIsStocked(ingredient.id);
  const index = useCatalogIndex();
  const parent = index.ingredientsById.get(ingredient.parentId);
  const { category, definition, reference, aliases, houseRecipe, recipes } = ingredient;
  return (
    <>
      <Hero subject={ingredient}>
        <View style={styles.pills}>
          <Pill label={category} color={getCategoryColor(category)} />
          {houseRecipe && <Pill label="House-made" />}
        </View>
        <StockCheckbox
          ingredient={ingredient}
          hasVisibleLabel
          style={[styles.checkbox, isStocked && styles.stocked]}
        />
      </Hero>
      {(definition !== '' || reference !== '') && (
        <Section title="What it is">
          {definition !== '' && <Text>{definition}</Text>}
          {reference !== '' && <Text color="secondaryText">{reference}</Text>}
          {aliases.length > 0 && (
            <Text variant="caption" color="secondaryText">
              Also look for: {aliases.join(', ')}
            </Text>
          )}
        </Section>
      )}
      {houseRecipe && <HouseRecipe houseRecipe={houseRecipe} />}
      <RelatedRows
        title="A style of"
        items={parent ? [parent] : []}
        renderItem={renderIngredient}
      />
      <RelatedRows title="Styles" items={ingredient.styles} renderItem={renderIngredient} />
      <RelatedRows
        title={formatRecipeUse(index, ingredient)}
        items={recipes}
        renderItem={renderRecipe}
      />
      <RelatedRows
        title="Drinks that call for a style"
        items={listStyleRecipes(ingredient)}
        renderItem={renderRecipe}
      />
      <RelatedRows
        title="As a garnish"
        items={listGarnishedRecipes(index, ingredient)}
        renderItem={renderRecipe}
      />
      <RelatedRows
        title="Used to make"
        items={ingredient.houseUses}
        renderItem={renderIngredient}
      />
    </>
  );
}

function HouseRecipe({ houseRecipe: { yieldText, lines, method } }) {
  return (
    <>
      <Section title="House recipe" accessory={<UnitControl />}>
        <Text variant="detail" color="secondaryText">
          Yield: {yieldText}
        </Text>
      </Section>
      <IngredientLines lines={lines} />
      <Section title="Method">
        <Text>{method}</Text>
      </Section>
    </>
  );
}

function RelatedRows({ title, items, renderItem }) {
  if (items.length === 0) return null;
  return (
    <>
      <Section title={title} />
      <ExpandableList items={items} renderItem={renderItem} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pills: { marginVertical: 8, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  checkbox: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: RADII.control,
  },
  stocked: { backgroundColor: colors.stockTint },
}));
