interface Named {
    readonly name: string
    readonly staffNumber: number | null
}

/** The name, with the staff number where a colleague has the same. Someone who rejoined is no colleague of their own. */
export const listedName = (
    { name, staffNumber }: Named,
    staff: readonly Named[],
): string =>
    staffNumber !== null &&
    staff.some(
        (other) =>
            other.name === name &&
            other.staffNumber !== null &&
            other.staffNumber !== staffNumber,
    )
        ? `${name} #${staffNumber}`
        : name
